import { networkInterfaces } from 'node:os'
import { APP, run } from './lib/steps'

const port = process.env.PORT ?? '4000'
const ownAddress = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address
const backendUrl = process.env.BACKEND_URL ?? (ownAddress && `http://${ownAddress}:${port}/api`)
if (!backendUrl) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set BACKEND_URL.")
  process.exit(1)
}

if (!process.env.BACKEND_URL) {
  await fetch(`http://127.0.0.1:${port}/api/health`).catch(() => {
    console.error(`No server answers on port ${port}. In another terminal, run: HOST=0.0.0.0 npm start`)
    process.exit(1)
  })
}

console.log(`
The app will use ${backendUrl}. The phone needs:
  1. Expo Go for SDK 57, or a development build. Scan the code below with it.
  2. The same network as this computer, with ports ${port} and 8081 open in its firewall.
  3. A server that listens on that network: HOST=0.0.0.0 npm start
To check, open ${backendUrl}/health in the phone's browser. Set BACKEND_URL to use another address.
`)
await run({
  title: 'Starting Expo',
  command: ['expo start', ...process.argv.slice(2)].join(' '),
  cwd: APP,
  env: { BACKEND_URL: backendUrl, EXPO_NO_TELEMETRY: '1' },
})
