import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { initializeApp } from 'firebase/app'
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite'
import { createElement } from 'react'

import App from '../App'
import { firestoreSource } from '../src/questions/firestoreSource'
import { DEV_PROJECT, EMULATOR } from './emulator'

// A browser test that needs rows of its own names its project before the page loads.
const { emulatorProject = DEV_PROJECT } = globalThis as { emulatorProject?: string }

// In Expo Go, the emulator runs on the computer that served the app.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? EMULATOR.host

const firestore = getFirestore(initializeApp({ projectId: emulatorProject }))
connectFirestoreEmulator(firestore, host, EMULATOR.port)
const questionSource = firestoreSource(firestore)

registerRootComponent(() => createElement(App, { questionSource }))
