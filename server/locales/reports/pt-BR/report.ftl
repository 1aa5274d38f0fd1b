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
