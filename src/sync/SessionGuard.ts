import type { FirebaseClient } from '@/firebase/client';
import { isUnauthenticatedError, prepareIdToken } from '@/firebase/idToken';

/** Requests carry the current user's token, so a session may start none after an account switch. */
export class SessionGuard {
  isActive = false;

  private readonly firebase: FirebaseClient;
  private readonly userId: string;
  private wasTokenRefused = false;

  constructor(firebase: FirebaseClient, userId: string) {
    this.firebase = firebase;
    this.userId = userId;
  }

  /** Resolves when the session may send a request. */
  async authenticate(): Promise<void> {
    await prepareIdToken(this.firebase, this.wasTokenRefused);
    this.wasTokenRefused = false;
    this.assertActive();
  }

  handleRequestError(error: unknown): void {
    if (isUnauthenticatedError(error)) this.wasTokenRefused = true;
  }

  assertActive(): void {
    if (this.hasEnded()) throw new Error(`The session of userId ${this.userId} has ended`);
  }

  hasEnded(): boolean {
    return !this.isActive || !this.isCurrentUser();
  }

  isCurrentUser(): boolean {
    return this.firebase.auth.currentUser?.uid === this.userId;
  }
}
