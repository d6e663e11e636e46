import type { Language } from "@hatchport/domain";
import { prepareText } from "@hatchport/functions/translation/prepareText";
import { describe, expect, test } from "vitest";

describe("source language", () => {
  test.each<[string, Language, Language]>([
    ["Is she eating?", "de", "en"],
    ["Thank you!", "es", "en"],
    ["I have sent the payment.", "fr", "en"],
    ["What is the price?", "nl", "en"],
    ["Banana male het Clown", "de", "en"],
    ["CITES permit ready", "ja", "en"],
    ["Ich schicke dir morgen die Papiere für das Weibchen.", "en", "de"],
    ["Czy możesz wysłać więcej zdjęć tej samicy?", "de", "pl"],
    ["餌は食べていますか？", "zh-Hans", "ja"],
    ["可以多发几张照片吗？", "ja", "zh-Hans"],
    ["请看", "en", "zh-Hans"],
  ])("%s from a %s sender is %s", async (text, senderLanguage, expected) => {
    expect((await prepareText(text, senderLanguage)).language).toBe(expected);
  });

  test.each<[string, Language]>([
    ["ok", "de"],
    ["Super, danke", "de"],
    ["Sorry, das Tracking ist noch nicht online", "de"],
    ["Enviei o pagamento.", "pt"],
    ["Oggi sta male", "it"],
    ["Message from Zofia Wiśniewska", "en"],
    ["I met Jonas Müller in Köln", "en"],
    ["het Clown het Pied het Albino", "en"],
    ["了解", "ja"],
    ["👍", "ja"],
  ])("%s keeps the sender's language, %s", async (text, senderLanguage) => {
    expect((await prepareText(text, senderLanguage)).language).toBe(senderLanguage);
  });
});

describe("morph names of shared listings", () => {
  test("a name outside the glossary is left to the engine without its listing", async () => {
    expect((await prepareText("Is the Night Owl still for sale?", "en")).pieces).toEqual([]);
  });

  test.each<[string, Language, string, string[]]>([
    ["Is the Night Owl still for sale?", "en", "Pastel 66% het Night Owl", ["Night Owl"]],
    ["do you have another night owl", "en", "Night Owl", ["night owl"]],
    ["She eats during the night", "en", "Night Owl", []],
    ["Do you have another Comet?", "en", "Sunrise Comet", ["Comet"]],
    ["How much is the sunrise?", "en", "Sunrise Pastel", ["sunrise"]],
    ["The courier leaves at sunrise", "en", "Sunrise Pastel", []],
    ["Is the banana still for sale?", "en", "Banana het Clown", ["banana"]],
    ["She ate a banana", "en", "Banana het Clown", []],
    ["Ist der Clown noch zu haben?", "de", "Clown", ["Clown"]],
    ["Das ist ganz normal", "de", "Normal", []],
    ["I will come with the box", "en", "Red with cream (a+b)*", []],
    ["パステルはまだいますか？", "ja", "パステル", ["パステル"]],
  ])("%s (%s), with the listing %s, protects %j", async (text, language, listingMorph, expected) => {
    expect((await prepareText(text, language, [listingMorph])).pieces).toEqual(expected);
  });
});
