// Schema 1 stored a reason as the sentence on screen. It becomes a `source`
// code and, for a topic, the topic's id in `reason`.
export const SUGGESTION_SCHEMA = `
  ALTER TABLE suggestions ADD COLUMN source TEXT;

  UPDATE suggestions SET
    source = CASE
      WHEN reason LIKE 'You wrote #%' THEN 'hashtag'
      WHEN reason LIKE 'Like your other %' THEN 'classifier'
      WHEN reason LIKE 'Mentions %, one of your tags' THEN 'tagName'
      WHEN reason LIKE 'Looks like %' THEN 'topic'
      WHEN reason = 'Suggested by on-device AI' THEN 'ai'
      ELSE 'repeatedWord'
    END,
    reason = CASE WHEN reason LIKE 'Looks like %' THEN
      CASE substr(reason, 12)
        WHEN 'money matters' THEN 'money'
        WHEN 'home upkeep' THEN 'home'
        WHEN 'travel plans' THEN 'travel'
        WHEN 'gardening' THEN 'garden'
        WHEN 'pet care' THEN 'pets'
        WHEN 'car care' THEN 'car'
        WHEN 'something to read' THEN 'reading'
        WHEN 'something to watch' THEN 'watchlist'
        WHEN 'school or study' THEN 'school'
        WHEN 'moving home' THEN 'moving'
        WHEN 'an idea' THEN 'ideas'
        ELSE substr(reason, 12)
      END
    END
  WHERE kind != 'cleanup';

  CREATE INDEX suggestionsByTag ON suggestions (status, proposed) WHERE kind != 'cleanup';
  CREATE INDEX acceptedSuggestionsByReason ON suggestions (reason) WHERE status = 'accepted';
`;
