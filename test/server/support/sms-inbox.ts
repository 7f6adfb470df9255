export type SmsInbox = ReturnType<typeof createSmsInbox>;

/** An `SmsSender` that records messages. While `isFailing` is true, it rejects them. */
export function createSmsInbox() {
  const messages: { phone: string; text: string }[] = [];
  const listTexts = (phone: string) =>
    messages.filter((message) => message.phone === phone).map(({ text }) => text);

  return {
    messages,
    isFailing: false,
    listTexts,
    async send(phone: string, text: string) {
      if (this.isFailing) throw new Error('SMS gateway answered with status 503');
      messages.push({ phone, text });
    },
    getLatestCode(phone: string): string {
      const code = listTexts(phone)
        .findLast((text) => /^\d{6} /.test(text))
        ?.slice(0, 6);
      if (!code) throw new Error(`No sign-in code was sent to ${phone}`);
      return code;
    },
  };
}
