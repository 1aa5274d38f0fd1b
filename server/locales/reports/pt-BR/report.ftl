## Cover

client = Cliente
site = Local
visit = Visita
prepared-by = Elaborado por
issued = Emissão
contents = Conteúdo
selection = Limitado a
contents-counts =
    { $records ->
        [one] { $records } registro
       *[other] { $records } registros
    }{ $photos ->
        [0] {""}
        [one] , { $photos } foto
       *[other] , { $photos } fotos
    }

## Sections

summary = Resumo
locations = Localizações
register = Lista de registros
records = Registros
page = Página
page-number = Página { $page } de { $count }
continued = { $heading } (continuação)
north = N
unlocated-records =
    { $count ->
        [one] { $count } registro não tem localização e não aparece.
       *[other] { $count } registros não têm localização e não aparecem.
    }
logo = Logotipo

## Fields

field-record-number = Nº
field-title = Título
field-category = Categoria
field-severity = Gravidade
field-description = Descrição
field-photos = Fotos
field-coordinates = Coordenadas
field-author = Autor
field-captured-at = Data e hora
severity-low = Baixa
severity-medium = Média
severity-high = Alta
no-location = Sem localização
mocked-location = Localização simulada

## Follow-up

follow-up = Revistoria
follow-up-counts =
    { $reinspected ->
        [0] Nenhum achado reinspecionado
        [one] { $reinspected } achado reinspecionado
       *[other] { $reinspected } achados reinspecionados
    }, { $remaining ->
        [0] nenhum pendente
       *[other] { $remaining } ainda por reinspecionar
    }
finding = Achado
status = Situação
status-open = Pendente
status-fixed = Corrigido
status-verified = Verificado
status-no-action = Sem ação
owner = Responsável
due = Prazo
before = Antes
after = Depois

## Verification appendix

verification = Verificação
verification-note = Para conferir que este arquivo não mudou desde a emissão, leia o código ou abra o link e escolha o arquivo. A verificação não atesta a exatidão do relógio nem da posição de um celular.
qr-code = Código QR do link de verificação
photo-hashes = Impressões digitais das fotos (SHA-256)
photo-hashes-note = Cada uma identifica a foto original, tal como foi capturada. Este relatório mostra cópias menores, com eventuais marcações.

## Verification page

check-title = Verificar um relatório
check-introduction = Confira se a sua cópia é exatamente o arquivo emitido.
check-issuer = Emitido por
check-hash = Impressão digital do arquivo (SHA-256)
check-choose = Escolher o relatório
check-privacy = Ou solte o arquivo aqui. Ele é verificado neste navegador e não é enviado.
check-running = Verificando…
check-match = Este é o arquivo emitido
    .detail = Ele não mudou desde a emissão.
check-mismatch = Este não é o arquivo emitido
    .detail = É outro arquivo, ou foi editado, assinado ou salvo de novo. Peça o original ao emissor.
check-failed = Este navegador não conseguiu verificar o arquivo
    .detail = Tente outro navegador ou compare a impressão digital acima com o resultado de uma ferramenta de SHA-256.
check-limits = A correspondência mostra que o arquivo não mudou. Ela não mostra que os horários e as posições nele são verdadeiros, e o Pinproof não confere a identidade do emissor.
check-unknown = Nenhum relatório tem este link
    .detail = Confira se o link está completo ou leia o código QR no fim do relatório.

## Archive

archive-readme =
    photos/: as fotos originais, sem marcações, nomeadas pelo número e pelo título do registro.
    records.geojson: os registros e as suas posições. Abre no QGIS.
    history.json: quem criou, alterou ou excluiu o quê, e quando.
    SHA256SUMS: a impressão digital de cada arquivo. As das fotos datam da captura.

    Para conferir que nenhum arquivo falta ou mudou, execute nesta pasta: sha256sum -c SHA256SUMS

## Dates

long-date = { $day } de { $month } de { $year }
from-date = A partir de { $date }
until-date = Até { $date }
month-1 = janeiro
    .short = jan
month-2 = fevereiro
    .short = fev
month-3 = março
    .short = mar
month-4 = abril
    .short = abr
month-5 = maio
    .short = mai
month-6 = junho
    .short = jun
month-7 = julho
    .short = jul
month-8 = agosto
    .short = ago
month-9 = setembro
    .short = set
month-10 = outubro
    .short = out
month-11 = novembro
    .short = nov
month-12 = dezembro
    .short = dez

## Terms

terms-title = Termos de uso
terms-edition = Versão { $version }, publicada em { $date }
