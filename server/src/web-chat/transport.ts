import type { Transport } from '../delivery/transport';
import { waitingVisitors } from './waiting';

/** The visitor's page reads the thread itself, so there is nothing to hand over but the news. */
export const webChatTransport: Transport = {
  async send(ctx, { address, deliveryId }) {
    waitingVisitors(ctx).wake(address);
    return { externalId: deliveryId };
  },
};
