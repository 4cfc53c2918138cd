// Jest has no native expo-crypto, and jest-expo's own mock returns undefined for every id.
exports.randomUUID = require('node:crypto').randomUUID
