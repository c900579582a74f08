import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BenefitList } from '@/components/paywall/BenefitList';
import { PurchaseSection } from '@/components/paywall/PurchaseSection';
import { StoreOutcomeNotice } from '@/components/paywall/StoreOutcomeNotice';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { IconButton } from '@/components/ui/IconButton';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { useIsPro } from '@/hooks/entitlement/useIsPro';
import { useSubscriptionActions } from '@/hooks/entitlement/useSubscriptionActions';
import { useGoBack } from '@/hooks/shell/useGoBack';

/** `next` can come from a deep link, so it must not be able to name an external URL. */
const APP_PATH_PATTERN = /^\/\w/;

const PRO_TITLE = 'You have Endpin Pro';

export default function PaywallScreen(): ReactElement {
  const { next } = useLocalSearchParams();
  const router = useRouter();
  const goBack = useGoBack();
  const isPro = useIsPro();
  const actions = useSubscriptionActions();
  const isBusy = actions.runningAction !== null;
  useAnnouncement(isPro ? PRO_TITLE : null);

  if (isPro && typeof next === 'string' && APP_PATH_PATTERN.test(next)) {
    return <Redirect href={next} />;
  }

  return (
    <HeroScreen
      overline="Endpin Pro"
      title={'The rest of the\nfingerboard'}
      leading={<IconButton icon={X} variant="onHero" accessibilityLabel="Close" onPress={goBack} />}
    >
      <BenefitList />
      <View style={styles.offer}>
        {isPro ? (
          <StateMessage
            icon={BadgeCheck}
            title={PRO_TITLE}
            message="Thank you. Everything is unlocked."
          >
            <StoreOutcomeNotice outcome={actions.outcome} />
            <Button label="Done" onPress={goBack} />
          </StateMessage>
        ) : (
          <PurchaseSection actions={actions} />
        )}
        <View style={styles.links}>
          <TextLink
            label={actions.runningAction === 'restore' ? 'Restoring…' : 'Restore'}
            isDisabled={isBusy}
            onPress={actions.restorePurchases}
          />
          <TextLink label="Manage" isDisabled={isBusy} onPress={actions.openManage} />
          <TextLink label="Terms" onPress={() => router.navigate('/terms')} />
          <TextLink label="Privacy" onPress={() => router.navigate('/privacy')} />
        </View>
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  offer: { flexGrow: 2, justifyContent: 'flex-end', gap: theme.spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.spacing.xl,
    marginTop: -theme.spacing.sm,
  },
}));
