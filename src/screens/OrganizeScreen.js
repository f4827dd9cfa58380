import { useState } from "react";
import Button from "../components/common/Button";
import EmptyState from "../components/common/EmptyState";
import QueryErrorBanner from "../components/common/QueryErrorBanner";
import Screen from "../components/common/Screen";
import ScreenScrollView from "../components/common/ScreenScrollView";
import Banner from "../components/common/Banner";
import AiTagRequest from "../components/organize/AiTagRequest";
import ProposalList from "../components/organize/ProposalList";
import { listProposals } from "../database/tagReviewRepository";
import { useAi } from "../hooks/useAi";
import { useProposalSearch } from "../hooks/useProposalSearch";
import { useQuery } from "../hooks/useQuery";
import { useStyles } from "../theme/useStyles";
import { describeWriteError } from "../utils/describeWriteError";
import { createStyles } from "./OrganizeScreen.styles";

const TABLES = ["suggestions", "notes"];
const listShownProposals = (transaction) => listProposals(transaction, 4);

export default function OrganizeScreen() {
  const styles = useStyles(createStyles);
  const { isEnabled: isAiEnabled } = useAi();
  const [isAiCancelled, setIsAiCancelled] = useState(false);
  const search = useProposalSearch();
  const query = useQuery(listShownProposals, TABLES);
  // Proposals appear once the search has ranked them, so that none moves afterwards.
  const proposals = search.status === "searching" ? undefined : query.data;

  return (
    <Screen title="Organize">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <QueryErrorBanner queries={[query]} />
        {search.error && (
          <Banner
            tone="danger"
            message={describeWriteError(search.error)}
            action={{ label: "Try again", onPress: search.retry }}
          />
        )}
        {proposals?.length > 0 && <ProposalList proposals={proposals} />}
        {proposals?.length === 0 && search.status === "done" && (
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
        {search.status === "done" && isAiEnabled && !isAiCancelled && (
          <AiTagRequest onCancel={() => setIsAiCancelled(true)} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
