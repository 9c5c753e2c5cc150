import { useLingui } from "@lingui/react/macro";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard, View, type TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { LinkedDraft } from "@/components/drafts/LinkedDraft";
import { RoutineBanner } from "@/components/routines/RoutineBanner";
import { Chip, ChipGroup, Group, Text } from "@/components/ui";
import { usePurposeForm } from "@/hooks/usePurposeForm";
import { getPurposeName } from "@/i18n/messages";
import { hasDestinationField } from "@/lib/destination";
import type { RouteAccess } from "@/lib/routeAccess";
import type { Destination } from "@/types/destination";
import type { StackParams } from "@/types/navigation";
import type { Route } from "@/types/platform";

import { DestinationField } from "./DestinationField";
import { DurationPicker } from "./DurationPicker";
import { PurposeRow } from "./PurposeRow";
import { SheetFrame } from "./SheetFrame";

export function PurposeForm({ params }: { params: StackParams["PurposeSheet"] }) {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const form = usePurposeForm(params);
  const inputRef = useRef<TextInput>(null);
  const [hasChosen, setHasChosen] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const platformName = form.platform.name;
  // The keyboard leaves room for one purpose and its fields.
  const options = form.options.filter(
    ({ route }) => !isKeyboardVisible || !form.route || route === form.route,
  );

  function chooseRoute(route: Route, access: RouteAccess) {
    form.setRouteId(route.id);
    setHasChosen(true);
    if (access === "pro-required") navigation.navigate("Paywall");
    else if (isKeyboardVisible) Keyboard.dismiss();
    else if (route.id === "search") inputRef.current?.focus();
  }

  function handleConfirm(destination: Destination) {
    // Replaces the sheet, or returns to the Session screen if one is already beneath it.
    if (form.submitForm(destination)) navigation.dispatch(StackActions.popTo("Session"));
  }

  function getConfirmLabel({ id, emptyQueryLabel }: Route): string {
    const source = form.destination.kind === "page" ? form.destination.source : undefined;
    const purposeName = getPurposeName(id);
    if (id === "timed") return t`Start browsing`;
    if (id !== "search") return t`Open ${purposeName}`;
    if (source === "route" && emptyQueryLabel) return i18n._(emptyQueryLabel);
    return source === "link" ? t`Open link` : t`Search ${platformName}`;
  }

  function getMainAction() {
    if (form.isProRequired)
      return { label: t`See Pro plans`, onPress: () => navigation.navigate("Paywall") };
    return (
      form.route && {
        label: getConfirmLabel(form.route),
        onPress: () => handleConfirm(form.destination),
      }
    );
  }

  function renderDetails(route: Route) {
    if (!hasDestinationField(route.id) && !route.betaReason) return null;
    return (
      <View className="gap-3 bg-accent-tint px-4 pb-4">
        {route.id === "timed" && (
          <DurationPicker
            text={form.durationText}
            minutes={form.durationMin}
            hasSubmitted={form.hasSubmitted}
            onChange={form.setDurationText}
          />
        )}
        {hasDestinationField(route.id) && (
          <DestinationField
            ref={inputRef}
            autoFocus={hasChosen && route.id === "search"}
            platform={form.platform}
            route={route}
            value={form.input}
            destination={form.destination}
            hasSubmitted={form.hasSubmitted}
            onChange={form.setInput}
            onSubmit={handleConfirm}
            onOpenSheet={(nextParams) => navigation.navigate("PurposeSheet", nextParams)}
          />
        )}
        {route.betaReason !== undefined && (
          <Text size="sm" tone="warning">
            {`${t`Beta`}: ${i18n._(route.betaReason)}`}
          </Text>
        )}
      </View>
    );
  }

  return (
    <SheetFrame
      platform={form.platform}
      title={t`What do you need on ${platformName}?`}
      action={getMainAction()}
    >
      <RoutineBanner />
      {params.reminderId !== undefined && <LinkedDraft reminderId={params.reminderId} />}
      {form.profiles.length > 1 && options.length > 0 && (
        <ChipGroup isSingleLine label={t`Account profile`}>
          {form.profiles.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === form.profile?.id}
              onPress={() => form.setProfileId(id)}
            />
          ))}
        </ChipGroup>
      )}
      {options.length > 0 && (
        <Group>
          {options.map(({ route, access }) => (
            <View key={route.id}>
              <PurposeRow
                route={route}
                access={access}
                isSelected={route === form.route}
                onPress={() => chooseRoute(route, access)}
              />
              {route === form.route && renderDetails(route)}
            </View>
          ))}
        </Group>
      )}
    </SheetFrame>
  );
}
