import { create } from 'zustand'

/** The latest claim wins. Null says that its holder is out of sight. */
type Claim = number | null

const useFront = create(() => ({ front: false }))
const tabs = new BroadcastChannel('leadcrm-front-tab')
let ownClaim = 0

function claim(): void {
  // The fraction settles a tie.
  ownClaim = Date.now() + Math.random()
  useFront.setState({ front: true })
  tabs.postMessage(ownClaim)
}

function claimIfSeen(): void {
  if (!document.hidden) claim()
}

function release(): void {
  if (useFront.getState().front) tabs.postMessage(null)
}

tabs.onmessage = ({ data }: MessageEvent<Claim>): void => {
  if (data === null) claimIfSeen()
  else if (data > ownClaim) useFront.setState({ front: false })
}
window.addEventListener('focus', claim)
document.addEventListener('visibilitychange', () => (document.hidden ? release() : claim()))
window.addEventListener('pagehide', release)
claimIfSeen()

export function useIsFrontTab(): boolean {
  return useFront((state) => state.front)
}
