import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import { LinkText } from '../../ui/controls/link-text.tsx';
import { Icon } from '../../ui/graphics/icon.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { Text } from '../../ui/text.tsx';

const MINIMUM_AGE = 18;
const PAGE_TITLES = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  safety: 'Safety',
  contact: 'Contact and credits',
};

interface LegalPageProps {
  page: keyof typeof PAGE_TITLES;
}

export function LegalNotice(): ReactElement {
  return (
    <Text variant="detail" color="muted" align="center">
      By continuing you confirm that you are {MINIMUM_AGE} or over, and accept the{' '}
      <LegalLink page="terms" /> and <LegalLink page="privacy" />.
    </Text>
  );
}

export function LegalRow({ page }: LegalPageProps): ReactElement {
  const url = usePageUrl(page);
  return (
    <ListRow
      title={PAGE_TITLES[page]}
      trailing={<Icon icon={ExternalLink} color="muted" />}
      onPress={() => void Linking.openURL(url)}
    />
  );
}

function LegalLink({ page }: LegalPageProps): ReactElement {
  const url = usePageUrl(page);
  return (
    <LinkText
      href={url}
      onPress={(event) => {
        // A browser would otherwise follow `href` in this tab, and lose the form.
        event.preventDefault();
        void Linking.openURL(url);
      }}
    >
      {PAGE_TITLES[page]}
    </LinkText>
  );
}

function usePageUrl(page: LegalPageProps['page']): string {
  return `${usePlatform().serverUrl}/${page}`;
}
