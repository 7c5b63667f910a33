/** The part of WebSocket that the app uses. A test plays the server by calling the handlers. */
export class InMemorySocket {
  readonly url: string;
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(url: string) {
    this.url = url;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
