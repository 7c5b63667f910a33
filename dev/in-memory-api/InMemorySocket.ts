/** The subset of WebSocket that the app uses. Tests call its handlers to simulate the server. */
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
