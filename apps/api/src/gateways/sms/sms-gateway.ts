export interface SmsOptions {
  /** The network drops the message if it cannot deliver it within this time. */
  validMinutes?: number;
}

export interface SmsGateway {
  /** Resolves once the gateway has taken the message, and rejects if it has not. `to` is in E.164. */
  send(to: string, text: string, options?: SmsOptions): Promise<void>;
}
