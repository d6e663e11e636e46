import type { ClientNoteFields } from "@hatchport/domain";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, InlineLoadState, ListRow, Text } from "@/components/core";
import { useClientNote } from "@/hooks/clients/useClientNotes";

import { ClientNoteSheet } from "./ClientNoteSheet";
import { TagList } from "./TagList";

export function ClientNoteCard({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: note, error } = useClientNote(clientId);
  const [editedNote, setEditedNote] = useState<ClientNoteFields>();
  const hasContent = note !== undefined && (note.text !== "" || note.tags.length > 0);
  return (
    <Card>
      <ListRow
        icon={LockKeyhole}
        title={t("clients.note.title")}
        hint={t("clients.note.hint")}
        trailing={note ? <Icon icon={Pencil} color="accent" size={18} /> : null}
        isDisabled={!note}
        onPress={() => setEditedNote(note)}
      />
      {!note && (
        <View className="px-4 pb-4">
          <InlineLoadState error={error} />
        </View>
      )}
      {hasContent && (
        <View testID="client-note" className="gap-2 px-4 pb-4">
          {note.text !== "" && (
            <Text selectable variant="detail">
              {note.text}
            </Text>
          )}
          <TagList tags={note.tags} />
        </View>
      )}
      {editedNote && (
        <ClientNoteSheet clientId={clientId} note={editedNote} onClose={() => setEditedNote(undefined)} />
      )}
    </Card>
  );
}
