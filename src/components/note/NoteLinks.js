import { memo, useState } from "react";
import { useNoteLinks } from "../../hooks/note/useNoteLinks";
import { openLink } from "../../presentation/openLink";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

const INITIAL_COUNT = 4;
const PAGE_SIZE = 30;
const APPEARANCES = {
  web: { icon: "external-link", verb: "Open" },
  email: { icon: "mail", verb: "Email" },
  phone: { icon: "phone", verb: "Call" },
};

/** A chip for each link in `body`. */
function NoteLinks({ body }) {
  const links = useNoteLinks(body);
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (links.length === 0) return null;

  return (
    <ChipRow>
      {links.slice(0, visibleCount).map((link) => {
        const { icon, verb } = APPEARANCES[link.kind];
        const actionLabel = `${verb} ${link.label}`;
        return (
          <Chip
            key={link.href}
            role="link"
            label={link.kind === "phone" ? actionLabel : link.label}
            aria-label={actionLabel}
            icon={icon}
            onPress={() => openLink(link)}
          />
        );
      })}
      {links.length > visibleCount && (
        <Chip
          label={`${links.length - visibleCount} more`}
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ChipRow>
  );
}

export default memo(NoteLinks);
