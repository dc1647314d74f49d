export const BACKEND_URL: string = `${window.location.origin}/api`
