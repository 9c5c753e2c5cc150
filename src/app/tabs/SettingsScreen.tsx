import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "@react-navigation/native";

import { GroupedScreen, Header } from "@/components/layout";
import { ProBadge } from "@/components/pro/ProBadge";
import { Badge, Group, LinkRow, SwitchRow } from "@/components/ui";
import {
  EyeOffIcon,
  InfoIcon,
  LanguagesIcon,
  LayoutGridIcon,
  MegaphoneOffIcon,
  SparklesIcon,
  TimerIcon,
} from "@/components/ui/icons";
import { useApp, useIsPro, useRecords } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

export function SettingsScreen() {
  const { t } = useLingui();
  const { navigate } = useNavigation();
  const { updateSettings } = useApp().records;
  const isAdsFilterOn = useRecords((records) => records.settings.ytAdsFilter);
  const isPro = useIsPro();
  const { language } = useLocale();

  return (
    <GroupedScreen header={<Header title={t`Settings`} />}>
      <Group title={t`Sites`}>
        <LinkRow
          icon={LayoutGridIcon}
          title={t`Platforms`}
          note={t`Your sites and account profiles`}
          onPress={() => navigate("Platforms")}
        />
        <LinkRow
          icon={EyeOffIcon}
          title={t`Feed hiding`}
          note={t`What is hidden on each site`}
          onPress={() => navigate("FeedHiding")}
        />
        <SwitchRow
          icon={MegaphoneOffIcon}
          title={t`YouTube ads filter`}
          detail={<Badge tone="warning" label={t`Beta`} />}
          note={t`Hides ad cards. Ads inside videos may still play.`}
          value={isAdsFilterOn}
          onChange={(ytAdsFilter) => updateSettings({ ytAdsFilter })}
        />
      </Group>
      <Group title={t`App`}>
        <LinkRow
          icon={TimerIcon}
          title={t`Timer presets`}
          detail={<ProBadge />}
          onPress={() => navigate("TimerPresets")}
        />
        <LinkRow
          icon={LanguagesIcon}
          title={t`Language`}
          detail={language.name}
          onPress={() => navigate("Language")}
        />
        <LinkRow
          icon={SparklesIcon}
          title={t`Subscription`}
          detail={isPro ? t`Pro` : t`Free`}
          onPress={() => navigate("Subscription")}
        />
        <LinkRow icon={InfoIcon} title={t`About`} onPress={() => navigate("About")} />
      </Group>
    </GroupedScreen>
  );
}
