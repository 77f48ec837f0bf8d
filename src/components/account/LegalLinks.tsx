import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Notice, Row, Touchable } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/store/ServicesContext';
import { MIN_TOUCH_SIZE } from '@/theme';

export function LegalLinks(): ReactNode {
  const { legalUrls } = useServices();
  const openLink = useAsyncAction(async (url: string) => {
    await openBrowserAsync(url);
  });
  const links = [
    { label: 'Terms of use', url: legalUrls.terms },
    { label: 'Privacy policy', url: legalUrls.privacy },
  ];

  return (
    <>
      {openLink.error !== null && (
        <Notice severity="error" message="That page couldn’t be opened in a browser." />
      )}
      <Row gap="xl" justify="center">
        {links.map(({ label, url }) => (
          <Touchable
            key={label}
            role="link"
            label={label}
            onPress={() => void openLink.run(url)}
            style={styles.link}
          >
            <AppText variant="caption" color="textSecondary" style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
