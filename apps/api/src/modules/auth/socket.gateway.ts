import {
  WebSocketGateway,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import { SOCKET_PATH } from '@yvo/contract';
import type { Server, Socket } from 'socket.io';
import {
  accountRoom,
  LiveUpdates,
  sessionRoom,
} from '../realtime/live-updates';
import { hashToken, SessionsService } from './sessions.service';

const tokenHashOf = ({ handshake: { auth } }: Socket) =>
  hashToken(typeof auth.token === 'string' ? auth.token : '');

/** Lets signed-in devices onto the socket. They only listen. */
@WebSocketGateway({
  path: SOCKET_PATH,
  transports: ['websocket'],
  serveClient: false,
  maxHttpBufferSize: 1024,
})
export class SocketGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly sessions: SessionsService,
    private readonly live: LiveUpdates,
  ) {}

  afterInit(server: Server): void {
    this.live.attach(server);
    server.use((socket, next) => {
      this.sessions.accountOf(tokenHashOf(socket)).then(
        (account) => {
          socket.data.userId = account?.id;
          next(account ? undefined : new Error('signed_out'));
        },
        () => next(new Error('unavailable')),
      );
    });
  }

  async handleConnection(socket: Socket): Promise<void> {
    const tokenHash = tokenHashOf(socket);
    await socket.join([
      accountRoom(socket.data.userId),
      sessionRoom(tokenHash),
    ]);
    // A sign-out between the first check and the join found no socket to close.
    const account = await this.sessions
      .accountOf(tokenHash)
      .catch(() => undefined);
    if (!account) socket.conn.close();
  }
}
