import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { shareText } from '@/components/share';
import { absoluteUrl } from '@/lib/api/client';
import { useT } from '@/lib/i18n/language';

interface Props {
  text: string;
  /** Of a screen that opens without an account. */
  path: string;
  params: Record<string, string | undefined>;
}

export function ShareLink({ text, path, params }: Props): ReactNode {
  const t = useT();
  const query = new URLSearchParams(Object.entries(params).flatMap(([name, value]) => (value ? [[name, value]] : [])));
  const share = (): void => void shareText(`${text}\n${absoluteUrl(`/app${path}?${query.toString()}`)}`);
  return <IconButton icon={Share2} label={t('common.share')} onPress={share} />;
}
