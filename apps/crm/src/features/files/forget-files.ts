// Loaded at start-up, since the copies on this device may date from an earlier launch.
import { Image } from 'expo-image'
import { onSignOut } from '@/features/session/sign-out-hooks'
import { deviceFiles } from '@/platform/files'

onSignOut(deviceFiles.forgetOpened)
onSignOut(async () => void (await Image.clearDiskCache()))
