import firebaseConfig from '../firebase.json'

/** The `demo-` prefix tells Firebase's tools that no real project stands behind it. */
export const DEV_PROJECT = 'demo-numhop'

export const EMULATOR = firebaseConfig.emulators.firestore
