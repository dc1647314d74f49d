import type { Ddl } from '../ddl'

export function reportTables({ clustered }: Ddl): string[] {
  return [
    `create table lead_tallies (
      account_id text not null,
      day integer not null,
      website_id text not null,
      chat integer not null,
      manual integer not null,
      "new" integer not null,
      prospecting integer not null,
      qualified integer not null,
      closed integer not null,
      lost integer not null,
      primary key (account_id, day, website_id)
    ) ${clustered}`,
  ]
}
