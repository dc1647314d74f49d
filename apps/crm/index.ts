// Before the router, which loads nothing until a screen is drawn: the system may start the app for its background task alone.
import './src/features/reminders/ringer'
import 'expo-router/entry'
