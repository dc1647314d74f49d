import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: '../server/openapi.json',
  output: './src/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-fetch', runtimeConfigPath: './src/api/client-config', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', responseStyle: 'data', auth: false },
  ],
})
