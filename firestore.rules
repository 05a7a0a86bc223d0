rules_version = '2';

// Clients reach Firestore only through Cloud Functions, which take the uid from the ID token and are the only
// writers of plans, purchases and limits. The Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
