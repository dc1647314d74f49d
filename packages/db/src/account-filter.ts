import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  type DeleteQueryNode,
  FunctionNode,
  IdentifierNode,
  type InsertQueryNode,
  type JoinNode,
  type KyselyPlugin,
  OnNode,
  type OperationNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  RawNode,
  ReferenceNode,
  type SelectQueryNode,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely'
import type { DialectName } from './engine'

const JOINED_ONLY = new Set(['users', 'sessions'])

/**
 * Rewrites every query, at any depth, to touch one account's rows only. Any table that is not listed above is taken
 * to have an `account_id`, so a forgotten one fails loudly instead of leaking.
 */
export function accountFilter(accountId: unknown, dialect: DialectName): KyselyPlugin {
  const transformer = new AccountTransformer(ValueNode.create(accountId), dialect)
  return {
    transformQuery: ({ node }) => {
      if (RawNode.is(node)) throw new Error('Raw SQL cannot be scoped to an account')
      return transformer.transformNode(node)
    },
    transformResult: async ({ result }) => result,
  }
}

class AccountTransformer extends OperationNodeTransformer {
  constructor(
    private readonly account: ValueNode,
    private readonly dialect: DialectName,
  ) {
    super()
  }

  protected override transformSelectQuery(query: SelectQueryNode): SelectQueryNode {
    return this.restrict(super.transformSelectQuery(query), query.from?.froms)
  }

  protected override transformUpdateQuery(query: UpdateQueryNode): UpdateQueryNode {
    return this.restrict(super.transformUpdateQuery(query), [query.table!, ...(query.from?.froms ?? [])])
  }

  protected override transformDeleteQuery(query: DeleteQueryNode): DeleteQueryNode {
    return this.restrict(super.transformDeleteQuery(query), [...query.from.froms, ...(query.using?.tables ?? [])])
  }

  protected override transformJoin(original: JoinNode): JoinNode {
    const join = super.transformJoin(original)
    const table = tableOf(join.table)
    if (!table || JOINED_ONLY.has(table.name)) return join
    return { ...join, on: OnNode.create(both(join.on?.on, this.belongsToAccount(table))) }
  }

  protected override transformInsertQuery(original: InsertQueryNode): InsertQueryNode {
    const query = super.transformInsertQuery(original)
    if (!query.values || !ValuesNode.is(query.values)) throw new Error('A scoped insert must list its values')
    const rows = query.values.values.map((row) => {
      const values = PrimitiveValueListNode.is(row) ? row.values.map(ValueNode.create) : row.values
      return ValueListNode.create([...values, this.account])
    })
    const { onConflict } = query
    return {
      ...query,
      columns: [...(query.columns ?? []), ColumnNode.create('account_id')],
      values: ValuesNode.create(rows),
      onConflict: onConflict?.updates
        ? { ...onConflict, updateWhere: this.restrict({ where: onConflict.updateWhere }, [query.into!]).where }
        : onConflict,
    }
  }

  private restrict<Query extends { where?: WhereNode }>(query: Query, sources: readonly OperationNode[] = []): Query {
    let condition = query.where?.where
    for (const table of sources.map(tableOf)) {
      if (!table) continue
      if (JOINED_ONLY.has(table.name)) throw new Error(`Reach ${table.name} by a join from the account's own rows`)
      condition = both(condition, this.belongsToAccount(table))
    }
    return condition ? { ...query, where: WhereNode.create(condition) } : query
  }

  private belongsToAccount({ name, alias }: NamedTable): OperationNode {
    const column = ReferenceNode.create(
      ColumnNode.create(name === 'accounts' ? 'id' : 'account_id'),
      TableNode.create(alias),
    )
    const equal = BinaryOperationNode.create(column, OperatorNode.create('='), this.account)
    // Unless told otherwise, SQLite guesses that an account has ten rows and walks them all instead of a better index.
    return this.dialect === 'sqlite' ? FunctionNode.create('likely', [equal]) : equal
  }
}

interface NamedTable {
  name: string
  alias: string
}

function tableOf(source: OperationNode): NamedTable | null {
  const table = AliasNode.is(source) ? source.node : source
  if (!TableNode.is(table)) return null
  const { name } = table.table.identifier
  return { name, alias: AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : name }
}

function both(existing: OperationNode | undefined, added: OperationNode): OperationNode {
  return existing ? AndNode.create(ParensNode.create(existing), added) : added
}
