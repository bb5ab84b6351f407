import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Mail from 'lucide-react-native/icons/mail';

import type { Format } from '@/engine';

export const FORMAT_ICONS: Record<Format, LucideIcon> = {
  video_script: Clapperboard,
  pro_post: BriefcaseBusiness,
  thread: ListOrdered,
  carousel: GalleryHorizontalEnd,
  newsletter: Mail,
  blog_outline: FileText,
};
