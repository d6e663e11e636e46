import { WORD_END, WORD_START } from "../characterClasses";
import { buildAlternation } from "../wordList";

/** Genera that are also common names, and so are Latin only in front of an epithet. */
const COMMON_NAME_GENUS = buildAlternation("Python, Boa, Iguana, Gekko, Agama, Naja, Salamandra, Dracaena");

const GENUS = buildAlternation(`
  Acanthosaura, Acrantophis, Agalychnis, Aldabrachelys, Ambystoma, Anolis, Antaresia, Aspidites, Astrochelys
  Avicularia, Basiliscus, Boaedon, Boiga, Bombina, Brachypelma, Candoia, Caribena, Centrochelys, Ceratophrys
  Chamaeleo, Chelonoidis, Chlamydosaurus, Chrysemys, Corallus, Correlophus, Corucia, Ctenosaura, Cuora, Cyclura
  Dendrobates, Drymarchon, Egernia, Elaphe, Epicrates, Eryx, Eublepharis, Eunectes, Euprepiophis
  Eurydactylodes, Furcifer, Geochelone, Gonatodes, Gongylophis, Goniurosaurus, Gonyosoma, Grammostola, Graptemys
  Heloderma, Hemitheconyx, Heterodon, Indotestudo, Kinosternon, Lacerta, Lampropeltis, Leiopython
  Lepidodactylus, Liasis, Lichanura, Litoria, Lygodactylus, Malaclemys, Malayopython, Mantella, Mauremys
  Mniarogekko, Morelia, Nephrurus, Oophaga, Oreocryptophis, Pantherophis, Paroedura, Phelsuma, Phyllobates
  Physignathus, Pituophis, Poecilotheria, Pogona, Ranitomeya, Rhacodactylus, Salvator, Sanzinia, Simalia
  Sternotherus, Stigmochelys, Strophurus, Terrapene, Testudo, Thamnophis, Tiliqua, Trachemys, Tribolonotus
  Trioceros, Tupinambis, Uromastyx, Uroplatus, Varanus
`);

const KNOWN_EPITHET = buildAlternation(`
  acanthurus, alterna, amarali, anchietae, auratus, auriculatus, bivittatus, boettgeri, bredli, breitensteini
  brongersmai, californiae, calyptratus, caninus, carbonarius, carolina, caudicinctus, cenchria, chahoua
  cheynei, childreni, ciliatus, colubrinus, constrictor, cranwelli, curtus, elegans, exanthematicus, gecko
  getula, geyri, gigas, gracilis, graeca, grandis, guttatus, hamorii, henrylawsoni, hermanni, horsfieldii
  hortulanus, iguana, imperator, jacksonii, kingii, klemmeri, laticauda, leachianus, leucomelas, longicauda
  lugubris, macularius, marginata, mcdowelli, melanocephalus, merianae, mexicanum, molurus, nasicus, nigrita
  obsoletus, odoratus, ornata, pardalis, picta, prasinus, pulchra, radiata, ramsayi, regius, reticulatus
  salvator, scincoides, scripta, sebae, sirtalis, spilota, sulcata, taeniura, tinctorius, triangulum
  trivirgata, variegata, versicolor, viridis, vitticeps, williamsi
`);

const LATIN_ENDING = buildAlternation(
  "ensis, atus, atum, oides, icus, inus, alis, aris, osus, iae, ii, ceps, orum",
);
const EPITHET = `(?:${KNOWN_EPITHET}|[a-z]{3,20}${LATIN_ENDING})${WORD_END}`;

/** `Correlophus`, `Python regius`, `Morelia spilota cheynei` and `P. regius`. */
export const LATIN_NAME_PATTERNS = [
  new RegExp(`${WORD_START}${GENUS}${WORD_END}(?: ${EPITHET}){0,2}`, "giu"),
  new RegExp(`${WORD_START}${COMMON_NAME_GENUS}(?: ${EPITHET}){1,2}`, "giu"),
  new RegExp(
    String.raw`${WORD_START}[A-Z]\. ?(?:[a-z]\. ?)?${KNOWN_EPITHET}${WORD_END}(?: ${EPITHET})?`,
    "gu",
  ),
];
