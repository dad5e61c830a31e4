import { EmptyState, ErrorState } from "../../Components/EmptyState";
import { ModalScreen } from "../../Components/ModalScreen";
import { PageScrollView } from "../../Components/Page";
import { Skeleton, SkeletonRows } from "../../Components/Skeleton";
import { useListing } from "../../Hooks/useListing";
import { useSettings } from "../../Hooks/useSettings";
import { useTrackedApp } from "../../Hooks/useTrackedApps";
import { getHomeCountry } from "../../Model/Settings";
import { addPlatform, resolvePlatform } from "../../Model/StoreApp";
import type { ModalProps } from "../../Navigation/Routes";
import { CARD_RADIUS } from "../../Theme/Layout";
import { PauseBanner } from "../Shared/PauseBanner";
import { AppRanks } from "./AppRanks";

export const AppDetailScreen = ({ navigation, route: { params } }: ModalProps<"AppDetail">) => {
  const settings = useSettings();
  const trackedApp = useTrackedApp(params.appId);
  const listing = useListing(params.appId, params.country ?? trackedApp?.country ?? getHomeCountry(settings));
  const knownApp = listing.data ?? trackedApp;

  if (knownApp) {
    // A route with `list` comes from a chart row, which proves a platform that the listing can omit.
    const app = params.list && params.platform ? addPlatform(knownApp, params.platform) : knownApp;
    return (
      <AppRanks
        app={app}
        initialPlatform={resolvePlatform(app, params.platform ?? settings.defaultPlatform)}
        initialMetric={params.list === "grossing" ? "grossing" : "downloads"}
        initialScanScope={{ country: params.country ?? app.country, includesTopCountries: params.startsScan ?? false }}
        navigation={navigation}
      />
    );
  }

  const renderPlaceholder = () => {
    if (listing.isFetching) {
      return (
        <>
          <PauseBanner />
          <SkeletonRows rowCount={1} iconSize={64} />
          <Skeleton width="100%" height={260} radius={CARD_RADIUS} />
        </>
      );
    }
    if (listing.isError)
      return <ErrorState title="This app didn't load." error={listing.error} onRetry={() => void listing.refetch()} />;
    return (
      <EmptyState
        icon="store-search-outline"
        title="App not found"
        message="It isn't listed in this country or in your default countries. It may have been removed, or be too new to appear."
        action={{
          label: "Go to Search",
          icon: "magnify",
          onPress: () => navigation.popTo("Tabs", { screen: "Search" }),
        }}
      />
    );
  };

  return (
    <ModalScreen onClose={navigation.goBack}>
      <PageScrollView>{renderPlaceholder()}</PageScrollView>
    </ModalScreen>
  );
};
