"""Sign-in with Apple and Google."""
