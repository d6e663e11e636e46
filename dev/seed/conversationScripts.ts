import type { SEED_TRADERS } from "./traders";

export type SeedTraderId = keyof typeof SEED_TRADERS;

/** A message in its sender's language, and its translation into the recipient's. */
export type ScriptLine = [senderId: SeedTraderId, hoursAgo: number, body: string, translation: string];

export interface ConversationScript {
  memberIds: [SeedTraderId, SeedTraderId];
  lines: ScriptLine[];
  /** How many of the last lines their recipient has not read. */
  unreadCount: number;
}

// prettier-ignore
export const CONVERSATION_SCRIPTS: ConversationScript[] = [
  {
    memberIds: ["maya", "jonas"],
    unreadCount: 0,
    lines: [
      ["maya", 75, "Hi Jonas! Do you still have a Banana male het Clown from last season?", "Hallo Jonas! Hast du noch ein Banana Männchen het Clown aus der letzten Saison?"],
      ["jonas", 74.6, "Hallo Maya! Ja, einen habe ich noch. Er wiegt 420 g und hat sich gestern gehäutet.", "Hi Maya! Yes, I have one left. He weighs 420 g and shed yesterday."],
      ["maya", 74.5, "Lovely 😍 What does he eat?", "Wunderbar 😍 Was frisst er?"],
      ["jonas", 74.3, "Aufgetaute Ratten, alle 10 Tage. Er hat noch nie eine Mahlzeit ausgelassen.", "Thawed rats, every 10 days. He has never missed a meal."],
      ["maya", 51, "How long does the paperwork for the USA take?", "Wie lange dauern die Papiere für die USA?"],
      ["jonas", 50.2, "Für Python regius brauchen wir eine CITES-Ausfuhrgenehmigung. Das dauert etwa 4 Wochen und kostet 45 €.", "For Python regius we need a CITES export permit. That takes about 4 weeks and costs 45 €."],
      ["maya", 27, "That works. My broker in Chicago can collect on any Tuesday.", "Das passt. Mein Zollagent in Chicago kann die Tiere jeden Dienstag abholen."],
      ["jonas", 26.4, "Sehr gut. Ich versende nur, wenn es an beiden Flughäfen wärmer als 5 °C ist.", "Very good. I only ship when it is warmer than 5 °C at both airports."],
      ["maya", 3.2, "Of course. Are you planning more Clown pairings this year?", "Natürlich. Planst du dieses Jahr weitere Clown Verpaarungen?"],
      ["jonas", 2.9, "Ja, Pastel Clown x Enchi het Clown. Ich sage dir Bescheid, sobald die Eier da sind.", "Yes, Pastel Clown x Enchi het Clown. I will let you know as soon as the eggs are laid."],
    ],
  },
  {
    memberIds: ["maya", "lucia"],
    unreadCount: 2,
    lines: [
      ["lucia", 30, "¡Hola, Maya! Busco un grupo 1.2 de geckos crestados para empezar un proyecto nuevo.", "Hi Maya! I am looking for a 1.2 group of crested geckos to start a new project."],
      ["maya", 29.1, "Hi Lucía! Which morphs do you have in mind?", "¡Hola, Lucía! ¿Qué fases tienes en mente?"],
      ["lucia", 28.8, "Un macho Lilly White y dos hembras Harlequin, de al menos 35 g.", "A Lilly White male and two Harlequin females, at least 35 g."],
      ["maya", 22, "I should have two females at that weight in a couple of months.", "Debería tener dos hembras con ese peso en un par de meses."],
      ["lucia", 0.7, "Perfecto, no tengo prisa. Mi presupuesto es de 950 € con el envío.", "Perfect, I am in no hurry. My budget is 950 € including shipping."],
      ["lucia", 0.6, "¿Me puedes mandar fotos de los padres?", "Can you send me photos of the parents?"],
    ],
  },
  {
    memberIds: ["maya", "haruto"],
    unreadCount: 1,
    lines: [
      ["maya", 122, "Hello Haruto, your Black Night leopard geckos are stunning. Do you export?", "Harutoさん、こんにちは。Black Nightのヒョウモントカゲモドキ、本当に見事ですね。輸出はされていますか？"],
      ["haruto", 112, "ありがとうございます。はい、春と秋に成田から発送しています。", "Thank you. Yes, I ship from Narita in spring and autumn."],
      ["maya", 99, "Could you put me on the waiting list for a female?", "メスの予約リストに入れていただけますか？"],
      ["haruto", 9, "リストに追加しました。体重が20gを超えたら写真をお送りします。", "I have added you to the list. I will send photos once she is over 20g."],
    ],
  },
  {
    memberIds: ["jonas", "zofia"],
    unreadCount: 2,
    lines: [
      ["zofia", 54, "Cześć Jonas! Będziesz na następnej giełdzie w Hamm?", "Hallo Jonas! Bist du auf der nächsten Börse in Hamm?"],
      ["jonas", 53.2, "Ja, in Halle 2 an Tisch 114. Eine Übergabe dort kostet nichts.", "Tak, w hali 2 przy stoliku 114. Odbiór na miejscu jest bezpłatny."],
      ["zofia", 52.9, "Świetnie. Szukam samicy Mojave 100% het Pied.", "Prima. Ich suche ein Weibchen, Mojave 100% het Pied."],
      ["jonas", 47, "Im Inkubator liegt ein Gelege mit 6 Eiern. In drei Wochen weiß ich mehr.", "W inkubatorze leży 6 jaj. Za trzy tygodnie będę wiedział więcej."],
      ["zofia", 1.4, "Trzymam kciuki 🤞", "Ich drücke die Daumen 🤞"],
      ["zofia", 1.3, "Mogę wpłacić 100 € zaliczki, żeby wybierać jako pierwsza?", "Kann ich 100 € anzahlen, um als Erste auszusuchen?"],
    ],
  },
  {
    memberIds: ["jonas", "lucia"],
    unreadCount: 0,
    lines: [
      ["lucia", 146, "Jonas, ¿a qué temperatura incubas los huevos de pitón real?", "Jonas, bei welcher Temperatur brütest du Königspython-Eier aus?"],
      ["jonas", 145.1, "Bei 31,5 °C. Sie schlüpfen dann nach 55-60 Tagen.", "A 31,5 °C. Así eclosionan a los 55-60 días."],
      ["lucia", 144.8, "¡Gracias! Es mi primera puesta y estoy muy nerviosa.", "Danke! Es ist mein erstes Gelege und ich bin sehr nervös."],
      ["jonas", 144.5, "Das wird schon. Dreh die Eier nicht und lass den Deckel zu.", "Todo irá bien. No gires los huevos y deja la tapa cerrada."],
    ],
  },
];
