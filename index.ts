import { registerRootComponent } from 'expo'
import { initializeApp } from 'firebase/app'
import { getFirestore } from 'firebase/firestore/lite'
import { createElement } from 'react'

import App from './App'
import { firestoreSource } from './src/questions/firestoreSource'
import type { QuestionSource } from './src/questions/question'

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY

// With no project there is nothing to draw online, and the bundled questions fill every quiz.
const questionSource: QuestionSource = projectId
  ? firestoreSource(getFirestore(initializeApp({ projectId, apiKey })))
  : async () => []

registerRootComponent(() => createElement(App, { questionSource }))
