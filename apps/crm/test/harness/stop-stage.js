module.exports = async function stopStage() {
  globalThis.stage.kill()
}
