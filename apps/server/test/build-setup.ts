import { buildServer } from '../../../scripts/lib/builds'

// Some tests run the built program.
export default buildServer
