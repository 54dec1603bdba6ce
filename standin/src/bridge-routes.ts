import { callCommand, outboundMessage } from '@staff-messaging/contract/bridge';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Fault } from './behaviour';
import type { Bridge } from './bridge';
import type { Carrier } from './carrier';
import type { ChatBridge } from './chat-bridge';

interface BridgeCall {
  Params: { key: string; mediaId: string };
  Body: string | undefined;
}

function addressee<Known extends Pick<Bridge<unknown>, 'link'>>(
  known: ReadonlyMap<string, Known>,
  { params, body = '', headers }: FastifyRequest<BridgeCall>,
): Known {
  const bridge = known.get(params.key);
  if (bridge?.link?.isFromServer(body, headers)) return bridge;
  throw Object.assign(new Error('The signature is not from this bridge’s server'), { statusCode: 401 });
}

/** Does the work and replies, as far as the fault lets it. */
async function despite(
  fault: Fault | null,
  bridge: Pick<Bridge<unknown>, 'pause'>,
  reply: FastifyReply,
  work: () => Promise<object>,
): Promise<object> {
  if (fault === 'hang') return reply.hijack();
  await bridge.pause();
  if (fault && fault !== 'drop') return reply.code(fault.status).send({ errorCode: fault.errorCode });

  const result = await work();
  if (!fault) return result;
  reply.request.socket.destroy();
  return reply.hijack();
}

/** What the server calls on the `bridgeUrl` of a channel or a number. */
export function serveBridges(
  http: FastifyInstance,
  bridges: ReadonlyMap<string, ChatBridge>,
  carriers: ReadonlyMap<string, Carrier>,
): void {
  // A signature covers the body as it was sent.
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  http.post<BridgeCall>('/bridges/:key/messages', async (request, reply) => {
    const bridge = addressee(bridges, request);
    const message = outboundMessage.safeParse(JSON.parse(request.body ?? 'null')).data;
    if (!message) return reply.code(400).send({ errorCode: 'malformed_message' });

    return despite(bridge.attempt(message), bridge, reply, async () => ({
      externalId: (await bridge.accept(message)).externalId,
    }));
  });

  http.post<BridgeCall>('/carriers/:key/calls', async (request, reply) => {
    const carrier = addressee(carriers, request);
    const command = callCommand.safeParse(JSON.parse(request.body ?? 'null')).data;
    if (!command) return reply.code(400).send({ errorCode: 'malformed_command' });

    return despite(carrier.attempt(command), carrier, reply, async () => {
      carrier.commands.add(command);
      return {};
    });
  });

  http.get<BridgeCall>('/bridges/:key/media/:mediaId', async (request, reply) => {
    const bridge = addressee(bridges, request);
    await bridge.pause();
    const media = bridge.media.get(request.params.mediaId);
    if (!media) return reply.code(404).send({ errorCode: 'media_not_found' });
    return reply.type(media.mime).send(Buffer.from(media.bytes));
  });
}
