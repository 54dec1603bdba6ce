import { outboundMessage } from '@staff-messaging/contract/bridge';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ChatBridge } from './chat-bridge';

interface BridgeCall {
  Params: { key: string; mediaId: string };
  Body: string | undefined;
}

/** What the server calls on a channel's `bridgeUrl`. */
export function serveBridges(http: FastifyInstance, bridges: ReadonlyMap<string, ChatBridge>): void {
  // A signature covers the body as it was sent.
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  function addressee({ params, body = '', headers }: FastifyRequest<BridgeCall>): ChatBridge {
    const bridge = bridges.get(params.key);
    if (bridge?.link?.isFromServer(body, headers)) return bridge;
    throw Object.assign(new Error('The signature is not from this channel’s server'), { statusCode: 401 });
  }

  http.post<BridgeCall>('/bridges/:key/messages', async (request, reply) => {
    const bridge = addressee(request);
    const message = outboundMessage.safeParse(JSON.parse(request.body ?? 'null')).data;
    if (!message) return reply.code(400).send({ errorCode: 'malformed_message' });

    const fault = bridge.attempt(message);
    if (fault === 'hang') return reply.hijack();
    await bridge.pause();
    if (fault && fault !== 'drop') return reply.code(fault.status).send({ errorCode: fault.errorCode });

    const { externalId } = await bridge.accept(message);
    if (!fault) return { externalId };
    request.socket.destroy();
    return reply.hijack();
  });

  http.get<BridgeCall>('/bridges/:key/media/:mediaId', async (request, reply) => {
    const bridge = addressee(request);
    await bridge.pause();
    const media = bridge.media.get(request.params.mediaId);
    if (!media) return reply.code(404).send({ errorCode: 'media_not_found' });
    return reply.type(media.mime).send(Buffer.from(media.bytes));
  });
}
