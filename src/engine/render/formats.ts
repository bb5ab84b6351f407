import type { Format } from '../types';
import { BLOG_OUTLINE } from './blogOutline';
import { CAROUSEL } from './carousel';
import { NEWSLETTER } from './newsletter';
import { PRO_POST } from './proPost';
import type { FormatDefinition } from './section';
import { THREAD } from './thread';
import { VIDEO_SCRIPT } from './videoScript';

export const FORMAT_DEFINITIONS: Record<Format, FormatDefinition> = {
  video_script: VIDEO_SCRIPT,
  pro_post: PRO_POST,
  thread: THREAD,
  carousel: CAROUSEL,
  newsletter: NEWSLETTER,
  blog_outline: BLOG_OUTLINE,
};
