rules_version = '2';

// Numhop has no accounts, so no client owns a document and no client writes one. The editor works
// in the Firebase console, which these rules do not bind. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /questions/{question} {
      allow read: if true;
    }
  }
}
