import Banner from "./Banner";

/** Shows the first failure among `queries`, which are `useQuery` results. */
export default function QueryErrorBanner({ queries }) {
  const failedQuery = queries.find((query) => query.error);
  if (!failedQuery) return null;
  return (
    <Banner
      tone="danger"
      message="Couldn’t load this just now. Nothing has been changed."
      action={{ label: "Try again", onPress: failedQuery.retry }}
    />
  );
}
