// Hermes entry: asynchronously uses a global that Node has and phones lack.
Promise.resolve().then(() => crypto.randomUUID());
