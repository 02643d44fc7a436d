import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList } from "../../hooks/data/use-read";
import { useCopiedKeys } from "../../hooks/media/use-copied-keys";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { foldersOf } from "../../utils/document-folders";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { SearchInput } from "../common/input";
import { ListScreen } from "../common/list-screen";
import { QueuedItems } from "../outbox/queued-items";
import { DocumentCard } from "./document-card";
import { FolderHeading } from "./folder-heading";

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  const read = useList(documentRoutes.list);
  const queued = useQueued(documentRoutes.create, documentRoutes.update, documentRoutes.remove);
  const onDevice = useCopiedKeys();
  const [search, setSearch] = useState("");
  const [closed, setClosed] = useState<string[]>([]);

  const rows =
    read.data &&
    foldersOf(read.data, search).flatMap(({ name, documents }) => {
      const isOpen = !closed.includes(name);
      const onToggle = (): void => setClosed(isOpen ? [...closed, name] : closed.filter((other) => other !== name));
      const heading = { name, count: documents.length, open: isOpen, onToggle };
      return [{ id: `folder ${name}`, heading }, ...(isOpen ? documents : [])];
    });

  function searchFor(words: string): void {
    setSearch(words);
    setClosed([]);
  }

  return (
    <ListScreen
      title={t("documents.title")}
      read={{ ...read, data: rows }}
      typeOf={(row) => ("heading" in row ? "folder" : "document")}
      renderItem={(row) =>
        "heading" in row ? (
          <FolderHeading {...row.heading} />
        ) : (
          <DocumentCard document={row} onDevice={onDevice.has(row.fileKey)} />
        )
      }
      header={
        <>
          {Boolean(read.data?.length) && (
            <SearchInput label={t("documents.search")} value={search} onChange={searchFor} />
          )}
          <QueuedItems items={queued} />
        </>
      }
      empty={
        read.data?.length ? (
          <EmptyState icon="file-search-outline" title={t("common.noMatches")} text={t("documents.noMatches")} />
        ) : (
          <EmptyState
            icon="folder-outline"
            title={t("documents.empty.title")}
            text={t(`documents.empty.${isAdmin ? "admin" : "member"}`)}
          />
        )
      }
      footer={
        isAdmin && <Button icon="upload-outline" label={t("documents.add")} onPress={() => open("NewDocument")} />
      }
    />
  );
}
