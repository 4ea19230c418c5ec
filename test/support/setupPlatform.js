// Shared setup for the iOS and Android Jest projects.
