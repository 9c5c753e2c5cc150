import { t } from "@lingui/core/macro";
import { useLingui } from "@lingui/react";
import { View } from "react-native";

import { Button, TextField, type TextFieldProps } from "@/components/ui";
import { getLengthError, getPurposeName } from "@/i18n/messages";
import { getPlatform } from "@/platforms";
import type { Destination } from "@/types/destination";
import type { StackParams } from "@/types/navigation";
import type { Platform, Route } from "@/types/platform";

function getHint(destination: Destination, route: Route): string | undefined {
  if (destination.kind !== "page" || destination.source === "route") return undefined;
  const { label } = destination;
  if (destination.source === "link") return t`Opens only this link.`;
  if (destination.source !== "query") return t`Opens ${label}.`;
  return route.id === "search" ? undefined : t`Opens the search results.`;
}

function getError(destination: Destination): string | undefined {
  switch (destination.kind) {
    case "page":
      return undefined;
    case "input-required":
      return t`Type what you are looking for, or paste a link.`;
    case "too-long":
      return getLengthError(destination.maxLength);
    case "other-platform": {
      const platformName = getPlatform(destination.platformId).name;
      return t`This link leads to ${platformName}`;
    }
    case "blocked":
      return getVerdictError(destination.verdict);
  }
}

function getVerdictError(verdict: Extract<Destination, { kind: "blocked" }>["verdict"]): string {
  switch (verdict.kind) {
    case "feed":
      return t`This leads to a feed — not part of your purpose`;
    case "purpose": {
      const purposeName = getPurposeName(verdict.routeId);
      return t`This page belongs to ${purposeName}`;
    }
    case "external": {
      const { host } = verdict;
      return t`This link leads to ${host}, which Errand doesn't open.`;
    }
    case "app":
      return t`This link opens an app, not a web page.`;
  }
}

interface DestinationFieldProps extends Pick<TextFieldProps, "ref" | "autoFocus"> {
  platform: Platform;
  route: Route;
  value: string;
  /** What `value` leads to. */
  destination: Destination;
  /** Blank input counts as an error only after an attempt to submit it. */
  hasSubmitted: boolean;
  onChange(value: string): void;
  onSubmit(destination: Destination): void;
  onOpenSheet(params: StackParams["PurposeSheet"]): void;
}

/** The field for a query, an account or a link, with a line on what it opens or why it cannot. */
export function DestinationField(props: DestinationFieldProps) {
  const { platform, route, destination, hasSubmitted, onChange, onSubmit, onOpenSheet, ...input } =
    props;
  useLingui();

  function getAlternative() {
    if (destination.kind === "other-platform") {
      const { platformId, url } = destination;
      const platformName = getPlatform(platformId).name;
      return {
        label: t`Continue to ${platformName}`,
        onPress: () => onOpenSheet({ platformId, input: url }),
      };
    }
    if (destination.kind !== "blocked") return undefined;
    const { verdict, queryPage } = destination;
    if (queryPage) return { label: t`Search for this text`, onPress: () => onSubmit(queryPage) };
    if (verdict.kind === "purpose") {
      const { routeId, url } = verdict;
      const purposeName = getPurposeName(routeId);
      return {
        label: t`Switch to ${purposeName}`,
        onPress: () => onOpenSheet({ platformId: platform.id, routeId, input: url }),
      };
    }
    const singleItemUrl = verdict.kind === "feed" ? verdict.singleItemUrl : undefined;
    if (singleItemUrl === undefined) return undefined;
    return { label: t`Watch only this one`, onPress: () => onChange(singleItemUrl) };
  }

  function getLabel(): string {
    if (route.id === "search") return t`What are you looking for?`;
    return route.url === null ? t`Start from` : t`Start from (optional)`;
  }

  const alternative = getAlternative();
  const shouldShowError = hasSubmitted || destination.kind !== "input-required";
  return (
    <View className="gap-2">
      <TextField
        {...input}
        label={getLabel()}
        placeholder={t`A topic, @name or link`}
        hint={getHint(destination, route)}
        error={shouldShowError ? getError(destination) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit(destination)}
      />
      {alternative && <Button variant="outline" {...alternative} />}
    </View>
  );
}
