/** The seam for codes by text message. It has no provider, as a profile holds no phone number. */
export interface Sms {
  send(message: { to: string; text: string }): Promise<void>;
}
