import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useList } from "../../hooks/data/use-read";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { directoryOf } from "../../utils/contact-directory";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { Icon } from "../common/icon";
import { IconButton } from "../common/icon-button";
import { SearchInput } from "../common/input";
import { Row } from "../common/layout";
import { ListScreen } from "../common/list-screen";
import { QueuedItems } from "../outbox/queued-items";
import { ContactCard } from "./contact-card";

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  const isAdmin = useMay("admin");
  const [search, setSearch] = useState("");
  const read = useList(contactRoutes.list);
  const queued = useQueued(contactRoutes.create, contactRoutes.update, contactRoutes.remove);
  const hasAny = Boolean(read.data?.length);
  const importing = {
    icon: "file-import-outline",
    label: t("contacts.import"),
    onPress: () => open("ContactImport"),
  } as const;

  const empty = hasAny ? (
    <EmptyState icon="account-search-outline" title={t("common.noMatches")} text={t("contacts.noMatches")} />
  ) : (
    <EmptyState
      icon="card-account-phone-outline"
      title={t("contacts.empty.title")}
      text={t(isAdmin ? "contacts.empty.admin" : "contacts.empty.member")}
    >
      {isAdmin && <Button look="secondary" {...importing} />}
    </EmptyState>
  );

  return (
    <ListScreen
      title={t("contacts.title")}
      actions={isAdmin && hasAny && <IconButton {...importing} />}
      read={{ ...read, data: read.data && directoryOf(read.data, search, t) }}
      header={
        <>
          {hasAny && <SearchInput label={t("contacts.search")} value={search} onChange={setSearch} />}
          <QueuedItems items={queued} />
        </>
      }
      renderItem={({ heading, ...contact }) => (
        <>
          {heading && (
            <Row style={styles.heading}>
              <Icon name={heading.icon} color="primary" />
              <AppText variant="heading" role="heading" aria-level={2} grow>
                {heading.label}
              </AppText>
            </Row>
          )}
          <ContactCard
            contact={contact}
            action={
              isAdmin && (
                <IconButton
                  icon="pencil-outline"
                  color="muted"
                  label={t("contacts.editNamed", { name: contact.name })}
                  onPress={() => openRecordForm("ContactForm", contact.id)}
                />
              )
            }
          />
        </>
      )}
      empty={empty}
      footer={isAdmin && <Button icon="plus" label={t("contacts.add")} onPress={() => open("ContactForm")} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACE.sm } });
