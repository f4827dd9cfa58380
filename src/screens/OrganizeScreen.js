import { useRef, useState } from "react";
import Button from "../components/common/Button";
import Banner from "../components/feedback/Banner";
import EmptyState from "../components/feedback/EmptyState";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import AiTagRequest from "../components/organize/AiTagRequest";
import SuggestionList from "../components/organize/SuggestionList";
import AfterFirstFrame from "../components/screen/AfterFirstFrame";
import Screen from "../components/screen/Screen";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import { TABLE } from "../database/events";
import { listSuggestionGroups } from "../database/organize/tagReviewRepository";
import { useAi } from "../hooks/ai/useAi";
import { useQuery } from "../hooks/data/useQuery";
import { useSuggestionSearch } from "../hooks/organize/useSuggestionSearch";
import { describeWriteError } from "../presentation/describeWriteError";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./OrganizeScreen.styles";

const TABLES = [TABLE.suggestions, TABLE.notes];
const listShownGroups = (transaction) => listSuggestionGroups(transaction, 4);

// A component of its own, so that a result does not render the screen's frame again.
function OrganizeContent({ onAcceptAll }) {
  const { isEnabled: isAiEnabled } = useAi();
  const [isAiCancelled, setIsAiCancelled] = useState(false);
  const search = useSuggestionSearch();
  const query = useQuery(listShownGroups, TABLES);
  // Cards appear once the search has ranked them, so that none moves afterwards.
  const groups = search.status === "searching" ? undefined : query.data;

  return (
    <>
      <QueryErrorBanner queries={[query]} />
      {search.error && (
        <Banner
          tone="danger"
          message={describeWriteError(search.error)}
          action={{ label: "Try again", onPress: search.retry }}
        />
      )}
      {groups?.length > 0 && (
        <SuggestionList groups={groups} onAcceptAll={onAcceptAll} />
      )}
      {groups?.length === 0 && search.status === "done" && (
        <EmptyState
          title="Nothing to suggest."
          message="Your notes are fine as they are. Ideas will turn up here as you capture more."
        >
          {search.hasOlderNotes && (
            <Button
              label="Look through older notes"
              variant="secondary"
              onPress={search.searchOlderNotes}
            />
          )}
        </EmptyState>
      )}
      {groups && search.status === "done" && isAiEnabled && !isAiCancelled && (
        <AfterFirstFrame>
          <AiTagRequest onCancel={() => setIsAiCancelled(true)} />
        </AfterFirstFrame>
      )}
    </>
  );
}

export default function OrganizeScreen() {
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  return (
    <Screen title="Organize">
      <ScreenScrollView
        ref={scrollRef}
        hasTextFields={false}
        contentContainerStyle={styles.content}
      >
        <OrganizeContent
          // The next cards would otherwise appear under the same button.
          onAcceptAll={() =>
            scrollRef.current.scrollTo({ y: 0, animated: false })
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
