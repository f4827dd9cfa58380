import EmptyState from "../feedback/EmptyState";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import Screen from "./Screen";
import ScreenScrollView from "./ScreenScrollView";

/** A detail screen whose `query` is loading, has failed or has found no record. */
export default function MissingRecordScreen({ title, query, message }) {
  // A local read takes a few milliseconds, less than mounting a frame to discard.
  if (!query.data && !query.error) return null;
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <QueryErrorBanner queries={[query]} />
        {query.data && (
          <EmptyState title="This was deleted." message={message} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
