export interface SmsGateway {
  /** Resolves once the gateway has taken the message, and rejects if it has not. `to` is in E.164. */
  send(to: string, text: string): Promise<void>;
}
