import { journey } from './journey';
import { playSeason } from './season';

const EVENTS = 120;

// The lists' lengths share no factor, so that their items meet in many ways.
const KINDS = [
  'Audiência pública',
  'REUNIÃO DELIBERATIVA EXTRAORDINÁRIA',
  '3ª Sessão Solene',
  'Seminário “Água, Saneamento & Saúde”',
  "Mesa-redonda: o caso de Olho d'Água das Flores",
  '  Oitiva da CPI do "Orçamento Secreto"',
  'Colóquio sobre educação e ações afirmativas'.normalize('NFD'),
];
const SUBJECTS = [
  'PEC nº 45/2019, art. 5º, § 2º',
  'emendas de até R$ 1.250.000,00 (100% impositivas)',
  'ICMS < 12% → alíquota única?',
  'povos Ka’apor, Xikrin do Cateté e Yanomami 🌳',
  '<b>urgente</b> &amp; sem pauta',
  'modelo {{title}}, $t(common.retry), $& e %s',
  'C:\\Atas\\2027; quórum de ⅔',
  `debate ${'sobre a revisão do pacto federativo e a compensação dos municípios, '.repeat(6)}e afins`,
  'https://www.al.example/proposições?ano=2027&nº=12#íntegra',
  '*minuta* _não_ [revisada] `v2`',
  'pneumoultramicroscopicossilicovulcanoconiótico'.repeat(3),
];
const VENUES = [
  'Plenário 2',
  'Anexo II, Plenário 14 – Ala Sen. Nilo Coelho',
  'CCJR - CONSTITUIÇÃO, JUSTIÇA E REDAÇÃO',
  'Auditório "Dep. Antônio Carlos Magalhães" ',
  "Salão Nobre do Palácio Sant'Ana (2º andar)",
  'Sala A → B, acesso pela garagem',
  'Câmara Municipal de São João del-Rei'.normalize('NFD'),
  'SCES Trecho 2, Conj. 63, Lt. 50, s/nº',
  'Espaço <Cultural> & Café',
  `Comissão Especial ${'destinada a proferir parecer ao projeto de lei que altera o código, '.repeat(5)}sala 1`,
  'Videoconferência 💻',
  '0',
  'null',
];
const TIMES = ['00:00', '08:05', '14:30', '21:00', '22:59'];

const nth = (list, n) => list[n % list.length];

journey(
  `${EVENTS} events, published and then each moved, arrive once each with the right text`,
  (stage) =>
    playSeason(
      stage,
      Array.from({ length: EVENTS }, (_, n) => ({
        title: `${nth(KINDS, n)} — ${nth(SUBJECTS, n)}`,
        venue: nth(VENUES, n),
        newVenue: nth(VENUES, n + 1 + (n % 12)),
        days: 2 + 3 * n,
        time: nth(TIMES, n),
      }))
    ),
  600_000
);
