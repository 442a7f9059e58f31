/** Calls the real API as one user. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly token: string,
  ) {}

  get<Body>(path: string): Promise<Body> {
    return this.requestJson('GET', path);
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.requestJson('PATCH', path, body);
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.requestJson('POST', path, body);
  }

  /** Returns the response whatever its status. The other methods throw on an error. */
  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    return fetch(this.apiUrl + path, {
      body: JSON.stringify(body),
      headers: {
        Authorization: `Bearer ${this.token}`,
        // A pooled connection would be dead after a test restarts the server.
        Connection: 'close',
        'Content-Type': 'application/json',
      },
      method,
    });
  }

  private async requestJson<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
