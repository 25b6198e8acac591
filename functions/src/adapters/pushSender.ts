export interface Push {
  platform: "ios" | "android";
  token: string;
  title: string;
  body: string;
  data: { link: string; noticeId: string; recipientId: string };
}

export interface PushSender {
  /** Resolves to "invalidToken" when the service reports the token as permanently unusable. */
  send(push: Push): Promise<"sent" | "invalidToken">;
}
