const { spawn } = require('node:child_process')
const { once } = require('node:events')
const { createInterface } = require('node:readline')

/** One real server for all test files. Each test makes its own account on it. */
module.exports = async function startStage() {
  const stage = spawn(process.execPath, ['--import', 'tsx', require.resolve('../../../server/test/stage.ts')], {
    env: { ...process.env, PORT: '0', CONTROL_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  globalThis.stage = stage
  process.once('exit', () => stage.kill())
  process.env.STAGE = await Promise.race([
    new Promise((resolve) =>
      createInterface(stage.stdout).on('line', (line) => line.includes('"control"') && resolve(line)),
    ),
    once(stage, 'exit').then(([code]) => Promise.reject(new Error(`The test server exited with code ${code}`))),
  ])
}
