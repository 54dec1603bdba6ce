import type { Tabs } from '../lib/device';
import { singleTab } from '../lib/single-tab';

export const tabs: Tabs = singleTab();
