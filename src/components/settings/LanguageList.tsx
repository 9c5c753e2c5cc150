import { useLingui } from "@lingui/react/macro";

import { ChoiceRow, Group } from "@/components/ui";
import { DEVICE_LANGUAGE, LANGUAGES } from "@/constants/languages";
import { useApp, useRecords } from "@/hooks/useApp";

export function LanguageList() {
  const { t } = useLingui();
  const { records } = useApp();
  const language = useRecords(({ settings }) => settings.language);

  return (
    <Group role="radiogroup">
      {[{ tag: DEVICE_LANGUAGE, name: t`Device language` }, ...LANGUAGES].map(({ tag, name }) => (
        <ChoiceRow
          key={tag}
          title={name}
          isSelected={tag === language}
          onPress={() => records.updateSettings({ language: tag })}
        />
      ))}
    </Group>
  );
}
