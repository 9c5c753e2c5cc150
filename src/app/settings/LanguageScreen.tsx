import { useLingui } from "@lingui/react/macro";

import { BackHeader, GroupedScreen } from "@/components/layout";
import { LanguageList } from "@/components/settings/LanguageList";

export function LanguageScreen() {
  const { t } = useLingui();
  return (
    <GroupedScreen header={<BackHeader title={t`Language`} />}>
      <LanguageList />
    </GroupedScreen>
  );
}
